import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { Button, Choice, Text } from '@/components/ui';
import { NameAndColorFields } from '@/components/workplaceForm/NameAndColorFields';
import { TemplateList } from '@/components/workplaceForm/TemplateList';
import { workplaceOption } from '@/components/workplaceOption';
import { useStoreState } from '@/state/hooks';

import type { GuideForm } from '../hooks/useGuideForm';

interface Props {
  header: ReactNode;
  guideForm: GuideForm;
  /** Goes on to an added workplace, or with null, to a new one. */
  onOpen: (workplaceId: string | null) => void;
  onNext: () => void;
}

export function WorkplaceStep({ header, guideForm, onOpen, onNext }: Props) {
  const { t } = useStoreState('t');
  const { added, stored, form, problems, onChange } = guideForm;
  const isAnother = !stored && added.length > 0;

  const footer = (
    <>
      <Button testID="guide-next" label={t('common.continue')} onPress={onNext} />
      <Button
        variant="plain"
        size="small"
        label={t('guide.addAnother')}
        onPress={() => onOpen(null)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Text role="heading" variant="title">
        {t(isAnother ? 'guide.whereElse' : 'guide.whereWork')}
      </Text>
      {added.some((workplace) => workplace !== stored) && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.added}>
          <Choice
            isOneLine
            label={t('guide.added')}
            options={added.map((workplace) => workplaceOption(t, workplace))}
            value={stored?.id}
            onChange={onOpen}
          />
        </ScrollView>
      )}
      <NameAndColorFields
        form={form}
        problems={problems}
        onChange={onChange}
        autoFocus={isAnother}
      />
      <TemplateList form={form} onChange={onChange} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  added: { flexGrow: 0 },
});
