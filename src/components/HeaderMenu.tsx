import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '../theme/themes';
import { spacing } from '../theme/tokens';

import { ListCard } from './Card';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

const MENU_WIDTH = 248;

export interface MenuItem {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
  onPress: () => void;
}

/** A header's overflow button, with a menu that opens in the top right corner. */
export function HeaderMenu({ label, items }: { label: string; items: MenuItem[] }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(item: MenuItem): void {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconButton icon="dots-vertical" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Portal>
          <Modal
            visible
            onDismiss={() => setIsOpen(false)}
            overlayAccessibilityLabel={t('common.dismiss')}
            style={[styles.overlay, { marginRight: insets.right }]}
          >
            <ListCard style={styles.menu}>
              {items.map((item) => (
                <ListRow
                  key={item.label}
                  icon={item.icon}
                  iconColor={item.iconColor}
                  title={item.label}
                  trailing={null}
                  onPress={() => selectItem(item)}
                />
              ))}
            </ListCard>
          </Modal>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'flex-end', justifyContent: 'flex-start', padding: spacing.sm },
  menu: { width: MENU_WIDTH },
});
