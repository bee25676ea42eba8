import { lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  EARLIER_DAY_COUNT,
  arrangeHomeDoses,
} from '../../domain/doses/homeDoses';
import { addDays } from '../../domain/time/dates';
import { useDoses } from '../../hooks/useDoses';
import { useToday } from '../../hooks/useToday';
import { selectNow } from '../../store/selectors';

/** Returns the result of `arrangeHomeDoses`. A minute tick renders only if that result changes. */
export function useHomeDoses(requestedTime) {
  const today = useToday();
  const doses = useDoses(addDays(today, -EARLIER_DAY_COUNT), today);
  const arrangeAt = useMemo(
    () =>
      lruMemoize(
        now => arrangeHomeDoses(doses, { today, now, requestedTime }),
        {
          resultEqualityCheck: isEqual,
        },
      ),
    [doses, today, requestedTime],
  );
  return useSelector(state => arrangeAt(selectNow(state)));
}
