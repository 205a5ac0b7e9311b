/** Props that give a control its standard keys. iOS and Android handle hardware keyboards natively. */
export const KEYBOARD_PROPS = {};
