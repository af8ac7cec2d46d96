import {Column} from '@/shared/ui/Column';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Row} from '@/shared/ui/Row';

import {getStepIndex, IN_PROGRESS_STATES, type InProgressState} from '../model/orderRules';

export function StepBar({state, isOnHeader}: {state: InProgressState; isOnHeader?: boolean}) {
  const currentIndex = getStepIndex(state);
  const completedColor = isOnHeader ? 'statusActive' : 'primary';

  return (
    <Row gap="xs">
      {IN_PROGRESS_STATES.map((step, index) => (
        <Column key={step} isFlexible>
          <ProgressBar
            percent={index <= currentIndex ? 100 : 0}
            color={index < currentIndex ? completedColor : 'accent'}
            trackColor={isOnHeader ? 'headerControl' : 'controlBackground'}
          />
        </Column>
      ))}
    </Row>
  );
}
