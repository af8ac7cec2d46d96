import axios from 'axios';

import {createHttpAdapter} from './httpAdapter';

// axios checks for XMLHttpRequest when it is imported, and Node has none.
jest.mock('axios', () => {
  global.XMLHttpRequest = jest.fn();
  global.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  return jest.requireActual('axios');
});

async function postBody(body) {
  const request = {status: 200, onloadend: null, open: jest.fn(), setRequestHeader: jest.fn()};
  request.send = jest.fn(() => request.onloadend());
  XMLHttpRequest.mockReturnValue(request);
  await axios.post('https://api.example.com/proof', body, {adapter: createHttpAdapter()});
  return request;
}

it('passes a form to the platform unchanged', async () => {
  const form = new FormData();
  form.append('photo', {uri: 'file:///proof/1.jpg', name: '1.jpg', type: 'image/jpeg'});

  const request = await postBody(form);

  expect(request.send).toHaveBeenCalledWith(form);
});

it('leaves the Content-Type of a form to the platform, which adds the boundary', async () => {
  const request = await postBody(new FormData());

  expect(request.setRequestHeader.mock.calls.map(([name]) => name)).toEqual(['Accept']);
});
