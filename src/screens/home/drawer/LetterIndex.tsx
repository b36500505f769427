import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getAccessibilityActionProps } from '../../../components/getAccessibilityActionProps';
import { createLetterSections } from '../../../domain/apps/letterIndex';
import { useServices } from '../../../services/ServicesContext';
import type { InstalledApp } from '../../../types/apps';
import { clamp } from '../../../utils/clamp';
import { IndexLetter } from './IndexLetter';

const MAX_LETTER_HEIGHT = 27;
const MIN_LETTER_HEIGHT = 14;
const NO_SECTION = -1;

interface LetterIndexProps {
  /** In alphabetical order. */
  apps: InstalledApp[];
  pullGesture: PanGesture;
  onSelectApp: (appIndex: number) => void;
}

export function LetterIndex({ apps, pullGesture, onSelectApp }: LetterIndexProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const sections = useMemo(() => createLetterSections(apps.map((app) => app.label)), [apps]);
  const sectionCount = sections.length;
  const [height, setHeight] = useState(sectionCount * MAX_LETTER_HEIGHT);
  const touchedIndex = useSharedValue(NO_SECTION);
  const [announcedIndex, setAnnouncedIndex] = useState(0);
  // With more initials than fit, as with Chinese labels, only some are drawn.
  const letterStride = Math.max(1, Math.ceil((sectionCount * MIN_LETTER_HEIGHT) / height));

  function selectSection(sectionIndex: number): void {
    haptics.playTick();
    onSelectApp(sections[sectionIndex]?.startIndex ?? 0);
  }

  function stepSection(step: number): void {
    const sectionIndex = clamp(announcedIndex + step, 0, sectionCount - 1);
    setAnnouncedIndex(sectionIndex);
    selectSection(sectionIndex);
    AccessibilityInfo.announceForAccessibility(sections[sectionIndex]?.letter ?? '');
  }

  const trackTouch = ({ y }: { y: number }): void => {
    'worklet';
    const sectionIndex = clamp(Math.floor((y / height) * sectionCount), 0, sectionCount - 1);
    if (sectionIndex !== touchedIndex.get()) {
      touchedIndex.set(sectionIndex);
      scheduleOnRN(selectSection, sectionIndex);
    }
  };

  const gesture = usePanGesture({
    minDistance: 1,
    block: pullGesture,
    onBegin: trackTouch,
    onUpdate: trackTouch,
    onFinalize: () => {
      'worklet';
      touchedIndex.set(NO_SECTION);
    },
  });

  return (
    <View style={styles.column}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('apps.letterIndex')}
          {...getAccessibilityActionProps([
            { name: 'increment', label: t('apps.nextLetter'), run: () => stepSection(1) },
            { name: 'decrement', label: t('apps.previousLetter'), run: () => stepSection(-1) },
          ])}
          onLayout={(event) => setHeight(Math.max(1, event.nativeEvent.layout.height))}
          style={[styles.index, { height: sectionCount * MAX_LETTER_HEIGHT }]}
        >
          {sections.map(
            ({ letter }, index) =>
              index % letterStride === 0 && (
                <IndexLetter
                  key={letter}
                  letter={letter}
                  firstIndex={index}
                  lastIndex={index + letterStride - 1}
                  touchedIndex={touchedIndex}
                />
              ),
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 0,
    bottom: 72,
    end: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  index: { width: 32, flexShrink: 1 },
});
