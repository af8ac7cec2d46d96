import type {CourierRow} from '../../src/db/schema/index.js';

interface TestLogin {
  courier: Pick<CourierRow, 'id' | 'fullName' | 'phone' | 'vehicle' | 'status'>;
  hasShifts: boolean;
  description: string;
}

export const TEST_LOGINS: TestLogin[] = [
  {
    courier: {
      id: 'c0000000-0000-4000-8000-000000000001',
      fullName: 'Ali Hassan',
      phone: '+9647700000001',
      vehicle: 'motorbike',
      status: 'active',
    },
    hasShifts: true,
    description: 'has a shift now and six weeks of history',
  },
  {
    courier: {
      id: 'c0000000-0000-4000-8000-000000000002',
      fullName: 'Omar Khalid',
      phone: '+9647700000002',
      vehicle: 'motorbike',
      status: 'active',
    },
    hasShifts: true,
    description: 'gets the same offers',
  },
  {
    courier: {
      id: 'c0000000-0000-4000-8000-000000000003',
      fullName: 'Noor Salim',
      phone: '+9647700000003',
      vehicle: 'car',
      status: 'active',
    },
    hasShifts: false,
    description: 'has no shift',
  },
  {
    courier: {
      id: 'c0000000-0000-4000-8000-000000000004',
      fullName: 'Hussein Jabbar',
      phone: '+9647700000004',
      vehicle: 'bicycle',
      status: 'suspended',
    },
    hasShifts: false,
    description: 'is suspended',
  },
];
