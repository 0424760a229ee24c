import { useEffect, useState } from 'react';
import { MINUTE } from '../domain/durations';
import { todayIso } from './dates';

// The first screen may stay open for days.
export const useToday = () => {
  const [today, setToday] = useState(todayIso);
  useEffect(() => {
    const timer = setInterval(() => setToday(todayIso()), MINUTE);
    return () => clearInterval(timer);
  }, []);
  return today;
};
