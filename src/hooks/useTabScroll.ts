import { useScrollToTop } from '@react-navigation/native';
import { useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** A tab's scroll view, which goes back to its top when the active tab is tapped. */
export const useTabScroll = (): RefObject<ScrollView | null> => {
  const scroll = useRef<ScrollView>(null);
  useScrollToTop(scroll);
  return scroll;
};
