import { createListSchema } from "@trailmuster/contract/primitives";
import { type WatchItem, watchItemSchema } from "@trailmuster/contract/watch";
import type { ApiClient } from "./client";

const watchlistSchema = createListSchema(watchItemSchema);

export async function fetchWatchlist(api: ApiClient): Promise<WatchItem[]> {
  const { items } = await api.request({ url: "/watch", schema: watchlistSchema });
  return items;
}
