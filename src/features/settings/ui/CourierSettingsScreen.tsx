import {useNavigation} from '@react-navigation/native';
import Headset from 'lucide-react-native/icons/headset';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useOperationsCall} from '@/entities/session/model/useOperationsCall';
import {useServices} from '@/shared/services/services';
import {spacing} from '@/shared/theme/tokens';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {LinkRow} from '@/shared/ui/LinkRow';
import {Screen, ScreenBody, ScreenHeader} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {TitleBar} from '@/shared/ui/TitleBar';

import {NavigationAppCard} from './NavigationAppCard';
import {PreferenceRows} from './PreferenceRows';
import {ProfileSummary} from './ProfileSummary';
import {SignOutButton} from './SignOutButton';

export function CourierSettingsScreen({isModal}: {isModal?: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {appVersion} = useServices().config;
  const callOperations = useOperationsCall();

  return (
    <Screen>
      <ScreenHeader>
        <TitleBar title={t('tabs.settings')} exit={isModal ? 'close' : undefined} />
        <ProfileSummary />
      </ScreenHeader>
      <ScreenBody hasBottomInset={isModal}>
        <GroupHeading title={t('settings.navigationApp')} />
        <NavigationAppCard />
        <GroupHeading title={t('settings.app')} />
        <Card isList>
          <PreferenceRows />
          <Divider />
          <LinkRow icon={ShieldCheck} label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
          <Divider />
          <LinkRow icon={Headset} label={t('common.callOperations')} onPress={callOperations} />
        </Card>
        <SignOutButton />
        <Text variant="caption" color="textSecondary" align="center">
          {t('app.version', {version: appVersion})}
        </Text>
      </ScreenBody>
    </Screen>
  );
}

function GroupHeading({title}: {title: string}) {
  return (
    <Text role="heading" variant="caption" weight="medium" color="textSecondary" style={styles.groupHeading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  groupHeading: {paddingHorizontal: spacing.xs},
});
