import type {Position} from '@/shared/api/generated';

import {INITIAL_POSITION} from '../../fakes/location';
import {fetchDestinations, runBackOfficeAction, type BackOfficeAction, type Destination} from '../devApi';
import type {SimulatedDevice} from '../device/types';
import {Card, ControlFieldset} from './controls';
import {useCourierRequest} from './useCourierRequest';

export function BackOfficeCard({courierPhone}: {courierPhone: string | null}) {
  const {errorMessage, sendRequest} = useCourierRequest(courierPhone);
  const caption = courierPhone ? 'Act as the dispatcher of this courier.' : 'Available after sign-in.';

  function runAction(action: BackOfficeAction): void {
    sendRequest(phone => runBackOfficeAction(phone, action));
  }

  function scheduleShift(): void {
    sendRequest(async phone => {
      await runBackOfficeAction(phone, 'schedule-shift');
      // Home does not poll, and a browser has no pull to refresh.
      window.location.reload();
    });
  }

  return (
    <Card title="Back office" caption={caption} errorMessage={errorMessage}>
      <ControlFieldset disabled={!courierPhone}>
        <button onClick={() => runAction('create-order')}>Create order</button>
        <button onClick={() => runAction('cancel-order')}>Cancel order</button>
        <button onClick={scheduleShift}>Schedule shift</button>
        <button onClick={() => runAction('acknowledge-alert')}>Acknowledge alert</button>
      </ControlFieldset>
    </Card>
  );
}

interface PositionCardProps {
  courierPhone: string | null;
  position: Position | null;
  onChange: SimulatedDevice['updateSettings'];
}

export function PositionCard({courierPhone, position, onChange}: PositionCardProps) {
  const {errorMessage, clearError, sendRequest} = useCourierRequest(courierPhone);
  const caption = position ? `${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}` : 'No GPS signal.';

  function setPosition(nextPosition: Position | null): void {
    clearError();
    onChange({position: nextPosition});
  }

  function moveToDestination(destination: Destination): void {
    sendRequest(async phone => {
      const destinations = await fetchDestinations(phone);
      setPosition(destinations[destination]);
    });
  }

  return (
    <Card title="Position" caption={caption} errorMessage={errorMessage}>
      <ControlFieldset>
        <button disabled={!courierPhone} onClick={() => moveToDestination('store')}>
          Move to store
        </button>
        <button disabled={!courierPhone} onClick={() => moveToDestination('customer')}>
          Move to customer
        </button>
        <button onClick={() => setPosition(INITIAL_POSITION)}>Move to start</button>
        <button onClick={() => setPosition(null)}>Lose GPS signal</button>
      </ControlFieldset>
    </Card>
  );
}
