import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScrollContent } from '~/components/layout/ScrollContent';
import { TabScreen } from '~/components/layout/TabScreen';
import { LinkRow } from '~/components/lists/LinkRow';
import { RowGroup } from '~/components/lists/RowGroup';
import { SignOutRow } from '~/features/auth/SignOutRow';
import { LanguageRow, OfflineAreasRow } from '~/features/settings/rows';
import { useSession } from '~/services/useSession';

import { AccountCard } from './AccountCard';
import { FeatureCards } from './FeatureCards';

export function MenuScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, isCurator } = useSession();

  return (
    <TabScreen title={t('navigation.Menu')}>
      <ScrollContent>
        <View className="gap-2 px-3 pt-3">
          <AccountCard />
          <FeatureCards />
        </View>
        {isCurator && (
          <RowGroup title={t('menu.curation')}>
            <LinkRow
              label={t('moderation.queue.title')}
              description={t('moderation.queue.menuHint')}
              onPress={() => navigation.navigate('ReviewQueue')}
            />
            <LinkRow
              label={t('curation.title')}
              onPress={() => navigation.navigate('ContentEditor')}
            />
          </RowGroup>
        )}
        <RowGroup title={t('menu.fieldwork')}>
          <LinkRow label={t('sync.title')} onPress={() => navigation.navigate('SyncQueue')} />
          <OfflineAreasRow />
          <LinkRow
            label={t('identification.title')}
            description={t('identification.menuHint')}
            onPress={() => navigation.navigate('NeedsIdentification')}
          />
          <LinkRow
            label={t('imports.title')}
            description={t('imports.menuHint')}
            onPress={() => navigation.navigate('Import')}
          />
          <LinkRow label={t('exports.title')} onPress={() => navigation.navigate('Export')} />
        </RowGroup>
        <RowGroup title={t('common.appName')}>
          <LanguageRow />
          <LinkRow label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
          <LinkRow label={t('settings.about')} onPress={() => navigation.navigate('About')} />
        </RowGroup>
        {user && (
          <RowGroup>
            <SignOutRow />
          </RowGroup>
        )}
      </ScrollContent>
    </TabScreen>
  );
}
