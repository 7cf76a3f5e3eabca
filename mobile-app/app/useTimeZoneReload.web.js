/** A browser's Date follows the system time zone without a reload. */
export function useTimeZoneReload() {}
