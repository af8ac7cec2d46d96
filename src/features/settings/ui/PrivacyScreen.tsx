import Camera from 'lucide-react-native/icons/camera';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';

import {Card} from '@/shared/ui/Card';
import {CardHeading} from '@/shared/ui/CardHeading';
import {Column} from '@/shared/ui/Column';
import {IconBadge} from '@/shared/ui/IconBadge';
import {Screen, ScreenBody, ScreenHeader} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {TitleBar} from '@/shared/ui/TitleBar';

const TOPICS = [
  {topic: 'location', icon: MapPin},
  {topic: 'contact', icon: UserRound},
  {topic: 'photos', icon: Camera},
  {topic: 'identifiers', icon: IdCard},
] as const;

const QUESTIONS = ['when', 'why', 'retention'] as const;

export function PrivacyScreen() {
  const {t} = useTranslation();

  return (
    <Screen>
      <ScreenHeader>
        <TitleBar title={t('privacy.title')} exit="back" />
      </ScreenHeader>
      <ScreenBody hasBottomInset>
        <Text color="textSecondary">{t('privacy.introduction')}</Text>
        {TOPICS.map(({topic, icon}) => (
          <Card key={topic}>
            <CardHeading
              leading={<IconBadge icon={icon} tone="positive" />}
              title={t(`privacy.topics.${topic}.title`)}
            />
            {QUESTIONS.map(question => (
              <Column key={question} accessible>
                <Text variant="caption" weight="medium" color="textSecondary">
                  {t(`privacy.${question}`)}
                </Text>
                <Text>{t(`privacy.topics.${topic}.${question}`)}</Text>
              </Column>
            ))}
          </Card>
        ))}
        <Text variant="caption" color="textSecondary">
          {t('privacy.maps')}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
