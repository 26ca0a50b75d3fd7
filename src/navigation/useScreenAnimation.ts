import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { quietly } from '../device/quietly';

/** Reanimated knows of reduced motion too, but asking it would load the whole library at launch. */
export function useScreenAnimation(): 'default' | 'none' {
  const [isMotionReduced, setMotionReduced] = useState(false);
  useEffect(() => void quietly(() => AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced)), []);
  return isMotionReduced ? 'none' : 'default';
}
