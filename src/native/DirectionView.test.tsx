import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {DirectionView} from './DirectionView';

it.each(['ltr', 'rtl'])('lays out its children in the %s direction', async direction => {
  await render(
    <DirectionView direction={direction}>
      <Text>Shift</Text>
    </DirectionView>,
  );

  expect(screen.getByText('Shift').parent).toHaveStyle({direction});
});
