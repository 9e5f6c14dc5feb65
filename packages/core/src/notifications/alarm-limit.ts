/** Per member, for broadcasts and for live streams each: iOS keeps only 64 scheduled notifications per app. */
export const MAX_ALARMS = 30;
