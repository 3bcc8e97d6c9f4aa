import {EventEmitter} from 'node:events';

import {io} from 'socket.io-client';

import {createCommunitySocket} from './createCommunitySocket';

jest.mock('socket.io-client', () => ({io: jest.fn()}));

const BOUNDS = {minLat: 51, minLon: -1, maxLat: 52, maxLon: 0};

function openConnection({connected}) {
  const socket = Object.assign(new EventEmitter(), {
    connected,
    io: new EventEmitter(),
    disconnect: jest.fn(),
  });
  const listeners = {onLayoutEvent: jest.fn(), onReconnect: jest.fn()};
  const sentAreas = [];
  socket.on('watchArea', bounds => sentAreas.push(bounds));
  io.mockReturnValue(socket);
  const connection =
    createCommunitySocket('http://localhost').connect(listeners);
  return {socket, connection, listeners, sentAreas};
}

it('does not queue areas while it is disconnected', () => {
  const {connection, sentAreas} = openConnection({connected: false});

  connection.watchArea(BOUNDS);

  expect(sentAreas).toEqual([]);
});

it('sends the watched area again on each connection', () => {
  const {socket, connection, sentAreas} = openConnection({connected: true});
  connection.watchArea(BOUNDS);

  socket.emit('connect');

  expect(sentAreas).toEqual([BOUNDS, BOUNDS]);
});

it('reports a reconnection', () => {
  const {socket, listeners} = openConnection({connected: true});

  socket.io.emit('reconnect');

  expect(listeners.onReconnect).toHaveBeenCalledTimes(1);
});

it('disconnects when closed', () => {
  const {socket, connection} = openConnection({connected: true});

  connection.close();

  expect(socket.disconnect).toHaveBeenCalled();
});
