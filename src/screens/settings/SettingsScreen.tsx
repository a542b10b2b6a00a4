import type { ReactElement } from 'react';

import { Deferred } from '../../components/common/Deferred';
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
        <Deferred>
          <WidgetSettings />
          <DataSettings />
        </Deferred>
      </ScrollContent>
    </TabScreen>
  );
}
