import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/LinkRow';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppCommands } from '../../hooks/useAppCommands';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { ScreenProps } from '../../navigation/routes';
import { useAppsStore, useSetting, useSystemStore } from '../../stores/StoresContext';
import { GridSizeRow } from './GridSizeRow';
import { SettingSwitch } from './SettingSwitch';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { openHomeSelector, openWallpaperPicker } = useAppCommands();
  const isDefaultHome = useSystemStore((state) => state.isDefaultHome);
  const hiddenAppCount = useAppsStore((state) => state.hiddenApps.length);
  const theme = useSetting('theme');
  const hasLargeText = useHasLargeText();

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <RowGroup>
          <Row
            leading={!hasLargeText && <IconTile icon="home-outline" />}
            title={t('settings.defaultHome.title')}
            subtitle={t(
              isDefaultHome ? 'settings.defaultHome.active' : 'settings.defaultHome.inactive',
            )}
            trailing={
              <Button
                isCompact
                variant="secondary"
                label={t('settings.defaultHome.change')}
                onPress={openHomeSelector}
              />
            }
          />
        </RowGroup>

        <SectionTitle>{t('settings.sections.home')}</SectionTitle>
        <RowGroup>
          <GridSizeRow />
          <SettingSwitch name="dockEnabled" />
          <SettingSwitch name="clockEnabled" />
          <SettingSwitch name="labelsEnabled" />
          <LinkRow
            title={t('settings.theme')}
            value={t(`settings.themes.${theme}`)}
            onPress={() => navigation.navigate('Theme')}
          />
          <LinkRow title={t('common.wallpaper')} onPress={openWallpaperPicker} />
          <LinkRow
            title={t('settings.hiddenApps.title')}
            value={t('settings.hiddenApps.count', { count: hiddenAppCount })}
            onPress={() => navigation.navigate('HiddenApps')}
          />
        </RowGroup>

        <SectionTitle>{t('settings.sections.scanning')}</SectionTitle>
        <RowGroup>
          <SettingSwitch name="vibrate" />
          <SettingSwitch name="saveScans" subtitle={t('settings.saveScansHint')} />
        </RowGroup>

        <SectionTitle>{t('settings.sections.data')}</SectionTitle>
        <RowGroup>
          <LinkRow title={t('backup.title')} onPress={() => navigation.navigate('Backup')} />
          <Row
            isDestructive
            title={t('settings.reset.layout.action')}
            onPress={() => navigation.navigate('Reset', { target: 'layout' })}
          />
          <Row
            isDestructive
            title={t('settings.reset.totals.action')}
            onPress={() => navigation.navigate('Reset', { target: 'totals' })}
          />
        </RowGroup>

        <RowGroup>
          <LinkRow title={t('about.title')} onPress={() => navigation.navigate('About')} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
