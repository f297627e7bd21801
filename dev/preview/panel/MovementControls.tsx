// Moves the phone, to try departure, arrival and a jumping GPS.

import type { ReactElement } from 'react';
import { metresBetween, type Point } from '../../../src/domain/geo';
import { MINUTE, SECOND } from '../../../src/domain/time';
import { bearingTo, pointFrom } from '../../phone/world/geometry';
import { DRIVING_MPS } from '../../phone/world/movement';
import { HOME } from '../../phone/world/town';
import { phone } from '../previewPhone';
import Action from './Action';
import Section from './Section';

const MOVE_M = 400;
const WALK_M = 600;

/** It drives on as the clock advances. */
function setOffFor(destination: Point): Promise<void> {
  phone.movement.drive(destination);
  return phone.advance((MOVE_M / DRIVING_MPS) * SECOND);
}

function walkAwayFrom(destination: Point): void {
  const here = phone.movement.position();
  phone.movement.walk(pointFrom(here, WALK_M, bearingTo(destination, here)));
}

/** A last fix here and two there tell this from a jump of the GPS. */
async function appearAt(point: Point): Promise<void> {
  for (const stop of [phone.movement.position(), point, point]) {
    phone.movement.stay(stop);
    await phone.advance(SECOND);
    await phone.deliverFix(phone.location.measure());
  }
}

/** Very early, only a stay tells arriving from passing the door. */
async function arriveAt(destination: Point): Promise<void> {
  await appearAt(destination);
  if (phone.app?.engine.getView().underWay.length)
    await phone.advance(2 * MINUTE);
}

async function jumpGps(): Promise<void> {
  await phone.advance(SECOND);
  await phone.jumpGps();
}

function describeMovement(): string {
  const metres = Math.round(metresBetween(HOME, phone.movement.position()));
  const speed = phone.movement.speedMps();
  const where = metres === 0 ? 'At home' : `${metres} m from home`;
  return speed > 0 ? `${where}, at ${speed} m/s` : where;
}

export default function MovementControls(): ReactElement {
  const view = phone.app?.engine.getView();
  const place = (view?.underWay[0] ?? view?.active ?? view?.queue[0])?.place;
  const destination = place ?? HOME;
  return (
    <Section title="Movement" status={describeMovement()}>
      <Action disabled={!place} run={() => setOffFor(destination)}>
        Move {MOVE_M} m at {DRIVING_MPS} m/s
      </Action>
      <Action disabled={!place} run={() => arriveAt(destination)}>
        Arrive now
      </Action>
      <Action
        disabled={phone.movement.speedMps() === 0}
        run={() => phone.movement.stay()}
      >
        Stop
      </Action>
      <Action run={() => walkAwayFrom(destination)}>Walk away</Action>
      <Action run={jumpGps}>Jump the GPS</Action>
      <Action run={() => appearAt(HOME)}>Back home</Action>
    </Section>
  );
}
