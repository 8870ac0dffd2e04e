import NodeWebSocket from 'ws';
import type { Transport } from '../../dev/network.fake';
import type { components } from '../../src/lib/apiSchema';
import type { Coordinate } from '../../src/utils/geodesy';

type UnsnappedReason = components['schemas']['RouteLeg']['unsnappedReason'];

/** Holds each `GET /route` request until the test answers it. */
export function createRouterStub() {
  const requests: {
    answerWithTrail(bend?: Coordinate): void;
    answerStraight(reason: UnsnappedReason): void;
    refuse(status: number, errorCode: string): void;
  }[] = [];
  const transport: Transport = {
    WebSocket: NodeWebSocket as unknown as Transport['WebSocket'],
    fetch: request =>
      new Promise(resolve => {
        const pts = new URL(request.url).searchParams.get('pts')!;
        const [start, end] = pts.split(';').map(pair => pair.split(',').map(Number)) as [
          number[],
          number[],
        ];
        const answer = (leg: object) => resolve(Response.json({ legs: [leg] }));
        requests.push({
          // Without `bend`, the trail runs along the start's meridian, then along the end's parallel.
          answerWithTrail: bend =>
            answer({
              snapped: true,
              unsnappedReason: null,
              geometry: [start, bend ? [bend.lat, bend.lon] : [end[0], start[1]], end],
            }),
          answerStraight: unsnappedReason =>
            answer({ snapped: false, unsnappedReason, geometry: [start, end] }),
          refuse: (status, errorCode) => resolve(Response.json({ errorCode }, { status })),
        });
      }),
  };
  return { requests, transport };
}
