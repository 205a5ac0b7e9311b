import { boolean, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../database/columns";

export const profiles = pgTable("profiles", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(""),
  avatarUrl: text(),
  passwordHash: text(),
  pushInstallationId: text(),
  emailAlerts: boolean().notNull().default(true),
  unitSystem: text({ enum: ["us", "metric"] })
    .notNull()
    .default("us"),
  createdAt: instant().notNull(),
});
