import {useEffect, useState} from 'react';
import {useServices} from '../context/ServicesContext';

export function useIsForeground(): boolean {
  const {deviceStatus} = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(
    () => deviceStatus.subscribeToForeground(setIsForeground),
    [deviceStatus],
  );
  return isForeground;
}
