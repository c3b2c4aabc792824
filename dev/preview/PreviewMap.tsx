import { type MouseEvent, type ReactNode, useId, useRef } from 'react';

import type { Coordinate, MapCanvasProps, MapPoint } from '@/adapters/map';

const VIEW_SIZE = 300;
const MIN_DRAG_PIXELS = 4;
const PIN_PATH = 'M0 0C-6-12-14-18-14-28a14 14 0 1 1 28 0C14-18 6-12 0 0z';
const VERTEX_PATH = 'M-8 0a8 8 0 1 0 16 0a8 8 0 1 0-16 0';

/** A street grid with a flat projection, in place of react-native-maps. */
export function PreviewMap(props: MapCanvasProps): ReactNode {
  const { label, viewport, points = [], shapes = [], onPress } = props;
  const patternId = useId();
  const svgRef = useRef<SVGSVGElement>(null);
  const pointerDownRef = useRef({ clientX: 0, clientY: 0 });
  const scale = VIEW_SIZE / viewport.spanDegrees;

  function projectCoordinate({ lat, lng }: Coordinate): string {
    return `${(lng - viewport.center.lng) * scale},${(viewport.center.lat - lat) * scale}`;
  }

  function locateEvent({ clientX, clientY }: MouseEvent): Coordinate {
    const screenToView = svgRef.current?.getScreenCTM()?.inverse();
    const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(screenToView);
    return { lat: viewport.center.lat - y / scale, lng: viewport.center.lng + x / scale };
  }

  function releasePoint(point: MapPoint, event: MouseEvent): void {
    const { clientX, clientY } = pointerDownRef.current;
    if (Math.hypot(event.clientX - clientX, event.clientY - clientY) < MIN_DRAG_PIXELS) {
      point.onPress?.();
    } else {
      point.onDragEnd?.(locateEvent(event));
    }
  }

  return (
    <svg
      ref={svgRef}
      role="img"
      aria-label={label}
      viewBox={`${-VIEW_SIZE / 2} ${-VIEW_SIZE / 2} ${VIEW_SIZE} ${VIEW_SIZE}`}
      style={{ position: 'absolute', width: '100%', height: '100%', background: '#E8ECE6' }}
      onClick={(event) => onPress?.(locateEvent(event))}
    >
      <pattern
        id={patternId}
        width="70"
        height="50"
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-18)"
      >
        <path d="M0 25h70M35 0v50" stroke="white" strokeWidth="5" />
      </pattern>
      <rect x="-1000" y="-1000" width="2000" height="2000" fill={`url(#${patternId})`} />
      {shapes.map(({ id, coordinates, color }) => (
        <polygon
          key={id}
          points={coordinates.map(projectCoordinate).join(' ')}
          fill={color}
          fillOpacity="0.2"
          stroke={color}
          strokeWidth="2.5"
        />
      ))}
      {points.map((point) => (
        <path
          key={point.id}
          data-testid={`map-point-${point.id}`}
          d={point.shape === 'pin' ? PIN_PATH : VERTEX_PATH}
          transform={`translate(${projectCoordinate(point.coordinate)})`}
          fill={point.color}
          stroke="white"
          strokeWidth="2"
          onClick={(event) => event.stopPropagation()}
          onPointerDown={({ currentTarget, pointerId, clientX, clientY }) => {
            currentTarget.setPointerCapture(pointerId);
            pointerDownRef.current = { clientX, clientY };
          }}
          onPointerUp={(event) => releasePoint(point, event)}
        />
      ))}
    </svg>
  );
}
