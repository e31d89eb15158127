import { eq } from 'drizzle-orm';
import type { Instant } from '../domain/instant';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import { EMPTY_PROFILE, type Profile } from '../domain/profile';
import type { Database } from './database';
import { settings } from './schema';

export interface Entitlement {
  purchaseToken: string;
  verifiedAt: Instant;
}

export interface Settings {
  profile: Profile;
  preferences: Preferences;
  /** Null on the free tier. */
  entitlement: Entitlement | null;
  /** Whether the store last listed the unlock as ordered but not yet paid. */
  isPaymentPending: boolean;
  isOnboardingComplete: boolean;
  /** `revoked` is off because Health Connect withdrew the permission. */
  healthSync: 'off' | 'on' | 'revoked';
  lastBackupAt: Instant | null;
  backupReminderDismissedAt: Instant | null;
  /** Unreadable inbox messages that History no longer mentions. */
  dismissedMessageIds: string[];
}

const DEFAULT_SETTINGS: Settings = {
  profile: EMPTY_PROFILE,
  preferences: DEFAULT_PREFERENCES,
  entitlement: null,
  isPaymentPending: false,
  isOnboardingComplete: false,
  healthSync: 'off',
  lastBackupAt: null,
  backupReminderDismissedAt: null,
  dismissedMessageIds: [],
};

export function readSetting<Key extends keyof Settings>(database: Database, key: Key): Settings[Key] {
  const row = database.select().from(settings).where(eq(settings.key, key)).get();
  return row ? (JSON.parse(row.value) as Settings[Key]) : DEFAULT_SETTINGS[key];
}

export function writeSetting<Key extends keyof Settings>(
  database: Database,
  key: Key,
  value: Settings[Key],
): void {
  const row = { key, value: JSON.stringify(value) };
  database.insert(settings).values(row).onConflictDoUpdate({ target: settings.key, set: row }).run();
}
