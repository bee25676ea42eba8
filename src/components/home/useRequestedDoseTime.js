import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

const EXPIRY_MILLISECONDS = 10 * 60 * 1000;

/** Returns Home's `doseTime` parameter. It expires, or its group would still be first hours later. */
export function useRequestedDoseTime() {
  const navigation = useNavigation();
  const doseTime = useRoute().params?.doseTime;
  useEffect(() => {
    if (!doseTime) {
      return undefined;
    }
    const timer = setTimeout(
      () => navigation.setParams({ doseTime: undefined }),
      EXPIRY_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [doseTime, navigation]);
  return doseTime;
}
