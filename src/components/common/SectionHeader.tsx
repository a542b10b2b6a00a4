import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Row } from './Layout';

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" canWrap>
      <AppText variant="subheading" role="heading" aria-level={2}>
        {title}
      </AppText>
      {action}
    </Row>
  );
}
