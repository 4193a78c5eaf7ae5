import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';

export function ElapsedTime({ isRunning }: { isRunning: boolean }): ReactNode {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(() => setElapsedSeconds((seconds) => seconds + 1), 1000);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  const time = `${Math.floor(elapsedSeconds / 60)}:${String(elapsedSeconds % 60).padStart(2, '0')}`;
  return (
    <AppText
      role="timer"
      aria-label={`Elapsed time ${time}`}
      variant="strong"
      isNumeric
      style={styles.time}
    >
      · {time}
    </AppText>
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 0 } });
