import type { ReactElement } from 'react';

import { ScrollContent } from '../../components/common/ScrollContent';
import { TabScreen } from '../TabScreen';
import { GeneralSettings } from './GeneralSettings';
import { LookSettings } from './LookSettings';

export function SettingsScreen(): ReactElement {
  return (
    <TabScreen name="Settings">
      <ScrollContent>
        <LookSettings />
        <GeneralSettings />
      </ScrollContent>
    </TabScreen>
  );
}
