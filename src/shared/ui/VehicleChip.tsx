import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import Motorbike from 'lucide-react-native/icons/motorbike';
import {useTranslation} from 'react-i18next';

import type {Vehicle} from '@/shared/api/generated';
import type {Tone} from '@/shared/theme/colors';

import {Chip} from './Chip';

const VEHICLE_ICONS = {motorbike: Motorbike, car: Car, bicycle: Bike};

export function VehicleChip({vehicle, tone}: {vehicle: Vehicle; tone?: Tone}) {
  const {t} = useTranslation();
  return <Chip icon={VEHICLE_ICONS[vehicle]} label={t(`vehicles.${vehicle}`)} tone={tone} />;
}
