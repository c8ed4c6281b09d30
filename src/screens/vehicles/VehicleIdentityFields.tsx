import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FormTextField } from '../../components/FormTextField';
import { Icon, VEHICLE_ICONS } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { VEHICLE_TYPES, type VehicleType } from '../../database/entities';
import { applyOpacity } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';

import type { VehicleIdentity } from './vehicleSchema';

interface VehicleIdentityFieldsProps {
  onTypeChange?: (type: VehicleType) => void;
}

/** The name and type fields of the form in the enclosing `FormProvider`. */
export function VehicleIdentityFields({ onTypeChange }: VehicleIdentityFieldsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control } = useFormContext<VehicleIdentity>();
  const { field: typeField } = useController({ control, name: 'type' });

  function selectType(type: VehicleType): void {
    typeField.onChange(type);
    onTypeChange?.(type);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('vehicles.name.label')}
        placeholder={t('vehicles.name.placeholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Section title={t('vehicles.type')}>
        <View role="radiogroup" aria-label={t('vehicles.type')} style={styles.grid}>
          {VEHICLE_TYPES.map((type) => {
            const isSelected = type === typeField.value;
            const label = t(`common.vehicleTypes.${type}`);
            return (
              <Touchable
                key={type}
                role="radio"
                aria-checked={isSelected}
                label={label}
                onPress={() => selectType(type)}
                style={[styles.tile, isSelected && styles.selectedTile]}
              >
                <Icon name={VEHICLE_ICONS[type]} color={isSelected ? 'primary' : 'secondaryText'} size={26} />
                <AppText variant="control" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </Section>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: applyOpacity(colors.primary) },
}));
