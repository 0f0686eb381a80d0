// The full shader, for the resting frame and for printing the atlas.
import type { Setting } from '../../kit/design';
import { DRUM, fragmentShader, REFLECTION, vertexShader, type ShaderPair } from './common';
import { finishes, PATTERN_TOOLS } from './patterns';

/** `loose` is what has no lightmap cell worth reading: leaves, props and exhibits. */
export type SurfaceKind = 'walls' | 'floor' | 'loose';

const varyings = (direction: 'in' | 'out') => /* glsl */ `
${direction} vec3 vPosition, vPlace, vColour;
${direction} vec2 vGrain;
${direction} float vFinish;
// Multisampling would otherwise read beyond a thin triangle's edge.
centroid ${direction} vec3 vNormal, vLight;
#ifdef PRINT
${direction} vec4 vLightBounds;
#endif`;

const VERTEX = /* glsl */ `
uniform float bayLength;
in vec4 normal, colour, light, lightBounds;
in vec2 grain, lightUv, atlasUv;
${varyings('out')}
void main() {
  vPosition = position;
  vPlace = position + vec3(0., 0., normal.w * bayLength);
  vNormal = normal.xyz / 127.;
  vGrain = grain;
  vColour = pow(colour.rgb / 255., vec3(2.2));
  vFinish = colour.a;
#ifdef LOOSE
  vLight = decodeLight(light.rgb);
#else
  vLight = vec3(lightUv, 0.);
#endif
#ifdef PRINT
  vLightBounds = lightBounds;
  gl_Position = vec4(atlasUv * 2. - 1., 0., 1.);
#else
  gl_Position = viewProjection * vec4(position, 1.);
#endif
}`;

const FRAGMENT = /* glsl */ `
uniform sampler2D lightMap, stencilMap;
uniform vec3 sunDirection, sunColour;
uniform vec4 stencilBounds;
${varyings('in')}

vec3 develop(vec3 c) {
  c *= exposure;
  c += max(dot(c, vec3(.3, .5, .2)) - .7, 0.) * .18;
  c = c * (2.3 * c + .12) / (c * (2.25 * c + .95) + .24);
  float dither = fract(52.98 * fract(dot(gl_FragCoord.xy, vec2(.0671, .00584)))) - .5;
  return pow(max(c, 0.), vec3(.4545)) + dither / 255.;
}

vec3 lightOn(vec3 normal) {
#ifdef LOOSE
  return vLight;
#else
  #ifdef PRINT
  vec4 baked = texture(lightMap, clamp(vLight.xy, vLightBounds.xy, vLightBounds.zw));
  #else
  vec4 baked = texture(lightMap, vLight.xy);
  #endif
  vec2 flattened = vPlace.xz - sunDirection.xz * vPlace.y / sunDirection.y;
  float bars = texture(stencilMap, (flattened - stencilBounds.xy) / stencilBounds.zw).r;
  return decodeLight(baked.rgb) + sunColour * baked.a * (1. - bars) * max(dot(normal, sunDirection), 0.);
#endif
}

void main() {
  int finish = int(vFinish + .5);
#ifdef FLOOR
  Look look = floorAt(vColour, vPlace.xz, length(fwidth(vPosition.xz)) * .4 + 1e-5);
  vec3 normal = normalize(vec3(look.tilt.x, 1., look.tilt.y));
#else
  Look look = finishAt(finish, vColour, vGrain, vPlace, length(fwidth(vGrain)) * .45 + 1e-5);
  vec3 normal = normalize(vNormal);
#endif
  vec3 light = lightOn(normal), c = look.colour * light + look.glow;
  // What lies in deep shade reflects little of the room.
  float open = min(1., light.g * 3.);
#ifdef PRINT
  pixel = vec4(develop(c), look.gloss * open);
#else
  vec3 toEye = normalize(cameraPosition - vPosition), ray = reflect(-toEye, normal) + 1e-5;
  float sheen = look.gloss * (.05 + .8 * pow(clamp(1. - abs(dot(normal, toEye)), 0., 1.), 4.));
  #ifdef FLOOR
  c = mix(c, reflection(vPosition, ray, 2.) * (1. - .8 * drumInTheWay(vPosition.xz)), sheen * open);
  #else
  bool metal = finish == METAL || finish == BEADED;
  if (metal || look.gloss > 0.) {
    vec3 seen = reflection(vPosition, ray, metal ? 5. : 4.) * open;
    c = metal ? look.colour * (light * .4 + seen * 1.1 + open * 1.5 * pow(max(ray.y * .92, 0.), 5.)) : mix(c, seen, sheen);
  }
  if (finish == GLOW) c = vColour * (.7 + 3.2 * pow(max(dot(normal, toEye), 0.), 2.));
  #endif
  pixel = vec4(develop(mix(c, haze * .55, 1. - exp(-distance(cameraPosition, vPosition) * .0028))), 1.);
#endif
}`;

export function surfaceShader(setting: Setting, kind: SurfaceKind, printing = false): ShaderPair {
  const defines = `\n#define ${kind.toUpperCase()}\n${printing ? '#define PRINT\n' : ''}`;
  const looks = kind === 'floor' ? setting.floor : finishes(setting.patterns);
  return {
    vertexShader: vertexShader(defines + VERTEX),
    fragmentShader: fragmentShader(
      [defines, REFLECTION, DRUM, PATTERN_TOOLS, looks, FRAGMENT].join('\n'),
    ),
  };
}
