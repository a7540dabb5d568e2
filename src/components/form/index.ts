export { ActionRow } from './ActionRow';
export { ChoiceField } from './ChoiceField';
export { ColourField } from './ColourField';
export { ExpressionField } from './ExpressionField';
export { FormScroll, FormSheet } from './FormSheet';
export { NumberField } from './NumberField';
export { Section } from './Section';
export { OptionSwitch, SwitchField } from './SwitchField';
export { TextField } from './TextField';
