import {replaceEqualDeep} from '@tanstack/react-query';
import {useEffect, useMemo, useRef} from 'react';

/** Keeps the identity of every part of `value` that is unchanged, so memoised components skip rendering. */
export function useStructuralSharing<Value>(value: Value): Value {
  const previousValue = useRef(value);
  const sharedValue = useMemo(
    () => replaceEqualDeep(previousValue.current, value),
    [value],
  );
  useEffect(() => {
    previousValue.current = sharedValue;
  }, [sharedValue]);
  return sharedValue;
}
