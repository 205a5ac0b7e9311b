import { createTripAccessError } from "@trailmuster/contract/errors";
import type { AppContext } from "../core/context";
import { toApiError } from "../core/errors";
import { buildAccessError } from "../live/access";
import { toChangesPage } from "../live/changes";
import { findChangedRecords } from "../live/changesRepository";
import { type Connection, serializeFrame } from "./connection";

/** This process's connections to one trip. */
export class Room {
  readonly connections = new Set<Connection>();
  /** The last stamp sent. The initial value makes the first read return only the trip's stamp. */
  stamp = Number.MAX_SAFE_INTEGER;
  private isReading = false;
  private isStale = false;

  constructor(
    private readonly context: AppContext,
    readonly tripId: string,
  ) {}

  /** Sends new events. Calls made during a read are coalesced into one further read. */
  refresh(): void {
    this.isStale = true;
    if (!this.isReading) void this.readWhileStale();
  }

  private async readWhileStale(): Promise<void> {
    this.isReading = true;
    while (this.isStale && this.connections.size > 0) {
      this.isStale = false;
      // A connection added during the read waits for the next one: its user may have joined the
      // trip after this read's snapshot.
      const connections = [...this.connections];
      try {
        await this.sendNextPage(connections);
      } catch (error) {
        // Ready connections stay open, and the hub's periodic stamp check retries for them.
        const apiError = toApiError(error, this.context.logger);
        for (const connection of connections) if (!connection.isReady) connection.close(apiError);
      }
    }
    this.isReading = false;
  }

  private async sendNextPage(connections: Connection[]): Promise<void> {
    const records = await findChangedRecords(this.context.db, this.tripId, this.stamp);
    if (!records) {
      const error = await buildAccessError(this.context.db, this.tripId);
      for (const connection of connections) connection.close(error);
      return;
    }
    const page = toChangesPage(records, this.stamp);
    const frames = page.events.map(serializeFrame);
    const joinedUserIds = new Set(records.joinedUserIds);
    for (const connection of connections) {
      if (!joinedUserIds.has(connection.caller.userId)) {
        connection.close(createTripAccessError("not_a_member"));
      } else if (connection.isReady) {
        connection.sendFrames(frames);
      } else {
        connection.markReady(page.stamp);
      }
    }
    this.stamp = page.stamp;
    if (page.more) this.isStale = true;
  }
}
