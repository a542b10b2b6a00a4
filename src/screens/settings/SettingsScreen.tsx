import type { ReactElement } from 'react';

import { ScrollContent } from '../../components/common/ScrollContent';
import { TabScreen } from '../TabScreen';
import { DataSettings } from './DataSettings';
import { GeneralSettings } from './GeneralSettings';
import { LookSettings } from './LookSettings';
import { WidgetSettings } from './WidgetSettings';

export function SettingsScreen(): ReactElement {
  return (
    <TabScreen name="Settings">
      <ScrollContent>
        <LookSettings />
        <GeneralSettings />
        <WidgetSettings />
        <DataSettings />
      </ScrollContent>
    </TabScreen>
  );
}
