/** A browser keeps no copy of a download or a picked file. */
export async function removeTemporaryFiles(): Promise<void> {}
