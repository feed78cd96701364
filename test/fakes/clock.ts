export function createFakeClock() {
  // Friday, 8 January 2027 (18 Jadi 1405), in the time zone of the process.
  let time = new Date(2027, 0, 8, 10).getTime();
  return {
    getCurrentTime: () => new Date(time),
    setTime: (instant: string | Date) => void (time = new Date(instant).getTime()),
    advanceTime: (milliseconds: number) => void (time += milliseconds),
  };
}
