import { addSeconds, differenceInSeconds } from 'date-fns';
import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

interface Countdown {
  remainingSeconds: number;
  restartCountdown: (seconds: number) => void;
}

/** Counts down by the clock, because timers pause while the user reads email. */
export const useCountdown = (initialSeconds: number): Countdown => {
  const [endsAt, setEndsAt] = useState(() =>
    addSeconds(new Date(), initialSeconds),
  );
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  useEffect(() => {
    const timer = setInterval(() => {
      const seconds = differenceInSeconds(endsAt, new Date(), {
        roundingMethod: 'ceil',
      });
      setRemainingSeconds(Math.max(seconds, 0));
      if (seconds <= 0) {
        clearInterval(timer);
      }
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [endsAt]);

  const restartCountdown = (seconds: number): void => {
    setEndsAt(addSeconds(new Date(), seconds));
    setRemainingSeconds(seconds);
  };

  return { remainingSeconds, restartCountdown };
};
