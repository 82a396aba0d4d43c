import type { Timestamp } from '../domain/time';

export type Unsubscribe = () => void;

export interface Device {
  getNow(): Timestamp;
  /** The current IANA time zone. */
  getTimeZone(): string;
  /** A BCP 47 language tag. */
  getLocale(): string;
  /** The user's 24-hour clock setting, or null to follow the locale. */
  getUses24HourClock(): boolean | null;
  createUuid(): string;
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToResume(listener: () => void): Unsubscribe;
  playLightHaptic(): void;
  openSystemSettings(): void;
}
