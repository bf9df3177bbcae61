import { useEffect, useState, type ReactElement } from 'react';

import { AppText, type AppTextProps } from '../../ui/AppText';

const POLL_INTERVAL_MS = 200;

function getElapsedS(startMs: number): number {
  return Math.floor((performance.now() - startMs) / 1000);
}

interface ElapsedTimeProps extends Pick<AppTextProps, 'style'> {
  /** A value of `performance.now()`. */
  readonly startMs: number;
}

/** Shows `m:ss`. It renders once a second, and no other component renders with it. */
export function ElapsedTime({ startMs, style }: ElapsedTimeProps): ReactElement {
  const [elapsedS, setElapsedS] = useState(() => getElapsedS(startMs));
  useEffect(() => {
    const timer = setInterval(() => setElapsedS(getElapsedS(startMs)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startMs]);

  return (
    <AppText variant="caption" style={style}>
      {`${Math.floor(elapsedS / 60)}:${String(elapsedS % 60).padStart(2, '0')}`}
    </AppText>
  );
}
