/** Returns the greeting for an instant in epoch milliseconds, in the device's time zone. */
export function getGreeting(instant: number): string {
  const hour = new Date(instant).getHours();
  if (hour >= 4 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}
