import { normalizeSearchText } from '../text';

/** Names of the theme's category colours. */
export const CATEGORY_COLORS = ['orange', 'blue', 'purple', 'red', 'teal', 'slate', 'magenta'];

export const DEFAULT_APPEARANCE = { icon: 'package-variant-closed', color: 'slate' };

/** MaterialCommunityIcons names, by English, German and French category names. First match wins. */
const SUGGESTIONS = [
  [/resist|widerst|\bres\b|potentio/, 'resistor', 'orange'],
  [/capac|kondens|condens|\bcaps?\b/, 'flash', 'blue'],
  [/induct|indukt|coil|spule|bobine|ferrit|\bind\b/, 'sine-wave', 'teal'],
  [/\bleds?\b|light|leucht|lamp|opto/, 'led-on', 'red'],
  [/diod|rectif|gleichricht|\bdio\b/, 'arrow-collapse-right', 'red'],
  [/transist|mosfet|\bfets?\b|triac/, 'source-branch', 'blue'],
  [/board|modul|platine|carte|arduino|raspberry|\bpcbs?\b/, 'developer-board', 'teal'],
  [/\bics?\b|chip|integr|microc|mikroc|\bmcus?\b|logi|amp\b|amps\b|regul/, 'chip', 'purple'],
  [/sensor|capteur/, 'thermometer', 'teal'],
  [/display|screen|anzeige|ecran|affich/, 'monitor', 'blue'],
  [/connect|steck|header|socket|buchse|\bcon\b/, 'power-plug', 'slate'],
  [/switch|button|schalter|taster|interrupt|bouton|relay|relais/, 'toggle-switch', 'orange'],
  [/batter|akku|\bpiles?\b|power|strom|aliment|fuse|sicherung/, 'battery-charging', 'teal'],
  [/wire|cable|kabel|draht|litze/, 'cable-data', 'orange'],
  [/motor|moteur|servo|stepper|gear|bearing/, 'cog', 'slate'],
  [/speaker|audio|buzzer|lautsprech|sound/, 'speaker', 'purple'],
  [/crystal|quarz|quartz|oscil|oszil|clock/, 'metronome', 'purple'],
  [/screw|bolt|hardware|schraub|\bvis|fasten|\bnuts?\b|mutter/, 'screw-round-top', 'slate'],
  [/textil|fabric|thread|yarn|sew|stoff|garn|wolle|tissu|laine/, 'content-cut', 'magenta'],
  [/bead|perle|jewel|schmuck|bijou/, 'diamond-stone', 'magenta'],
  [/paint|farbe|peinture|glue|kleb|colle\b/, 'palette', 'red'],
  [/wood|holz|bois/, 'pine-tree', 'orange'],
  [/filament|3d|resin/, 'printer-3d-nozzle', 'purple'],
  [/tool|werkzeug|outil/, 'tools', 'slate'],
  [/enclos|\bcases?\b|gehause|boitier|box/, 'cube-outline', 'blue'],
  [/magnet|aimant/, 'magnet', 'red'],
  [/antenn|radio|wireless|\brf\b|funk/, 'antenna', 'blue'],
];

export const CATEGORY_ICONS = [DEFAULT_APPEARANCE.icon, ...SUGGESTIONS.map(([, icon]) => icon)];

/** @returns {{ icon: string, color: string }} */
export function suggestCategoryAppearance(name) {
  const text = normalizeSearchText(name);
  const suggestion = SUGGESTIONS.find(([pattern]) => pattern.test(text));
  if (suggestion) return { icon: suggestion[1], color: suggestion[2] };

  const checksum = [...text].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return { ...DEFAULT_APPEARANCE, color: CATEGORY_COLORS[checksum % CATEGORY_COLORS.length] };
}
