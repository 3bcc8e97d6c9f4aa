import {useEffect, useState} from 'react';

/** Counts down from `initialSeconds`. Returns the seconds left, and their setter. */
export function useCountdown(
  initialSeconds: number,
): [number, (seconds: number) => void] {
  const [seconds, setSeconds] = useState(initialSeconds);
  const isRunning = seconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(
      () => setSeconds(previous => Math.max(0, previous - 1)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isRunning]);

  return [seconds, setSeconds];
}
