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

export function MenuScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();

  return (
    <TabScreen title={t('navigation.Menu')}>
      <ScrollContent>
        <View className="gap-2 px-3 pt-3">
          <AccountCard />
        </View>
        <RowGroup title={t('menu.fieldwork')}>
          <LinkRow label={t('menu.syncQueue')} onPress={() => navigation.navigate('SyncQueue')} />
          <OfflineAreasRow />
          <LinkRow
            label={t('imports.title')}
            description={t('imports.menuHint')}
            onPress={() => navigation.navigate('Import')}
          />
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
