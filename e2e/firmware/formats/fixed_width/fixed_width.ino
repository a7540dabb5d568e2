// Reads frames of exactly seven bytes, such as J005255: a J, then X and Y with three digits each.

int readThreeDigits() {
  int value = 0;
  for (byte digit = 0; digit < 3; digit++) value = value * 10 + (Serial.read() - '0');
  return value;
}

void setup() { Serial.begin(9600); }

void loop() {
  if (Serial.available() < 7 || Serial.read() != 'J') return;
  analogWrite(9, readThreeDigits());
  analogWrite(10, readThreeDigits());
}
