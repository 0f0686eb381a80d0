// Everything leaves the shaders in sRGB: the room through develop(), and photos untouched.

export interface ShaderPair {
  vertexShader: string;
  fragmentShader: string;
}

const HEAD = /* glsl */ `
precision highp float;
uniform vec3 cameraPosition, haze;
uniform float exposure;

// smoothstep is undefined where from > to.
float ease(float from, float to, float x) {
  x = clamp((x - from) / (to - from), 0., 1.);
  return x * x * (3. - 2. * x);
}
// 1 within halfWidth of a line, fading as the line gets thinner than the pixel's blur.
float line(float away, float halfWidth, float blur) {
  return (1. - ease(halfWidth - blur, halfWidth + blur, away)) * min(1., halfWidth / blur);
}
float boxDistance(vec2 at, vec2 halfSize) {
  vec2 beyond = abs(at) - halfSize;
  return length(max(beyond, 0.)) + min(max(beyond.x, beyond.y), 0.);
}
vec3 decodeLight(vec3 stored) {
  stored *= stored;
  return stored / (1.001 - stored);
}`;

export const vertexShader = (body: string): string => `${HEAD}
uniform mat4 viewProjection;
in vec3 position;
${body}`;

export const fragmentShader = (body: string): string => `${HEAD}
out vec4 pixel;
${body}`;

/** One cube, captured from the middle of the room and projected onto its box, serves every reflection. */
export const REFLECTION = /* glsl */ `
uniform samplerCube reflectionMap;
uniform vec3 boxCentre, boxReach, reflectionEye;
// In a gallery, the visitor's bay stands in for the one that was captured.
uniform float reflectionPeriod;

// From sRGB squared back to about linear light.
vec3 expand(vec3 c) { return .55 * c / (1. - .8 * c); }

vec3 reflection(vec3 from, vec3 ray, float level) {
  vec3 inverse = 1. / ray, steps = (boxCentre - from) * inverse + boxReach * abs(inverse);
  vec3 hit = from + ray * max(min(steps.x, min(steps.y, steps.z)), 0.) - reflectionEye;
  hit.z -= reflectionPeriod * floor((cameraPosition.z - reflectionEye.z) / reflectionPeriod + .5);
  vec3 c = textureLod(reflectionMap, hit, level).rgb;
  c *= c;
  // Highlights lose their colour, or lawn and sky stain the floor.
  return expand(mix(c, vec3(1.05, 1., .92) * min(c.g, .93), clamp(c.g * 2.5 - .75, 0., .75)));
}`;

/** The cube has no centrepiece, so a drum stands in for it: x, z, radius squared and height. */
export const DRUM = /* glsl */ `
uniform vec4 drum;

float drumInTheWay(vec2 floorPoint) {
  vec2 away = floorPoint - cameraPosition.xz, offset = floorPoint - drum.xy;
  float far = length(away) + 1e-4, along = -dot(offset, away) / far;
  float inside = max(drum.z - dot(offset, offset) + along * along, 0.);
  return step(0., along) * min(inside * 2., 1.) * ease(drum.w + .15, drum.w - .15, (along - sqrt(inside)) * cameraPosition.y / far);
}`;
