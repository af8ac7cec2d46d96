import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {RadioRow} from '@/shared/ui/RadioRow';

import {NAVIGATION_APPS, useNavigationAppSetting} from '../model/useNavigationAppSetting';

export function NavigationAppCard() {
  const {t} = useTranslation();
  const {selectedApp, missingApps, selectApp} = useNavigationAppSetting();

  return (
    <Card role="radiogroup" aria-label={t('settings.navigationApp')} isList>
      {NAVIGATION_APPS.map((app, index) => (
        <Fragment key={app}>
          {index > 0 && <Divider />}
          <RadioRow
            label={t(`settings.navigationApps.${app}`)}
            detail={missingApps.includes(app) ? t('settings.notInstalled') : undefined}
            isSelected={app === selectedApp}
            onSelect={() => selectApp(app)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
