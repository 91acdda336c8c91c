import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { enumValues } from '~/api/generated/limits';
import { Button } from '~/components/Button';
import { SegmentedControl } from '~/components/forms/SegmentedControl';
import { Icon } from '~/components/Icon';
import { BottomBar } from '~/components/layout/BottomBar';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { ChoiceRow } from '~/components/lists/ChoiceRow';
import { LinkRow } from '~/components/lists/LinkRow';
import { RowGroup } from '~/components/lists/RowGroup';
import { SwitchRow } from '~/components/lists/SwitchRow';
import { Notice } from '~/components/Notice';
import { Text } from '~/components/Text';
import { TOPIC_ICONS } from '~/features/library/topics';
import { SpeciesSearchBar } from '~/features/species/SpeciesSearchBar';
import { useIsOnline } from '~/services/useIsOnline';

import type { RuleValues } from '../rules/ruleValues';
import { PlaceRows } from './PlaceRows';
import { SpeciesChoice } from './SpeciesChoice';
import { useRuleForm } from './useRuleForm';

type Props = {
  initialValues: RuleValues;
  /** Set when the form edits a stored rule. */
  ruleId?: string;
};

export function RuleForm({ initialValues, ruleId }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useRuleForm(initialValues, ruleId);
  const { values, updateValues } = form;
  const [isSearching, setIsSearching] = useState(false);
  const errorMessage = form.fieldError ?? form.submitError;

  return (
    <>
      <ScrollContent>
        <View className="gap-3 px-4 pt-4">
          <SegmentedControl
            choices={enumValues.AlertRuleKind.map((value) => ({
              value,
              label: t(`alerts.kinds.${value}`),
            }))}
            value={values.kind}
            onChange={(kind) => {
              updateValues({ kind });
              setIsSearching(false);
            }}
          />
          <Text variant="small" tone="secondary">
            {t(`alerts.kindHints.${values.kind}`)}
          </Text>
        </View>
        {values.kind === 'species' && (
          <SpeciesChoice speciesId={values.speciesId} onPress={() => setIsSearching(true)} />
        )}
        {values.kind === 'news' ? (
          <RowGroup title={t('alerts.topic')}>
            {enumValues.ArticleTopic.map((topic) => (
              <ChoiceRow
                key={topic}
                label={t(`library.topics.${topic}`)}
                leading={<Icon name={TOPIC_ICONS[topic]} size={22} />}
                isSelected={topic === values.topic}
                onPress={() => updateValues({ topic })}
              />
            ))}
          </RowGroup>
        ) : (
          !isSearching && <PlaceRows values={values} onChange={updateValues} />
        )}
        {ruleId !== undefined && !isSearching && (
          <RowGroup>
            <SwitchRow
              label={t('alerts.paused')}
              value={!values.active}
              onChange={(isPaused) => updateValues({ active: !isPaused })}
            />
            <LinkRow isDestructive label={t('alerts.delete')} onPress={form.submitDeletion} />
          </RowGroup>
        )}
      </ScrollContent>
      {isSearching ? (
        <SpeciesSearchBar
          onClose={() => setIsSearching(false)}
          onSelect={({ id }) => {
            updateValues({ speciesId: id });
            setIsSearching(false);
          }}
        />
      ) : (
        <BottomBar>
          {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
          {!isOnline && !errorMessage && (
            <Notice icon="cloud-offline-outline" message={t('alerts.needsSignal')} />
          )}
          <Button
            label={t('common.save')}
            isLoading={form.pendingAction === 'save'}
            isDisabled={form.pendingAction === 'delete'}
            onPress={form.submitSave}
          />
        </BottomBar>
      )}
    </>
  );
}
