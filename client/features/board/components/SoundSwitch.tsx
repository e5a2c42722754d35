import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import { brandColors } from '@/constants/colors';
import { radius } from '@/constants/tokens';
import { useLocale } from '@/shared/i18n/LocaleView';
import type { Sound } from '../sound/useSound';

export function SoundSwitch({ sound: { isOn, setIsOn } }: { sound: Sound }): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={useLocale().t('board.sound')}
      aria-checked={isOn}
      onPress={() => setIsOn(!isOn)}
      style={styles.control}
    >
      <Icon name={isOn ? 'volume-2' : 'volume-x'} color={brandColors.onNavy} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: brandColors.onNavyFill,
  },
});
