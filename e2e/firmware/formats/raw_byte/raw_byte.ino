// Takes every byte that arrives as a brightness, so a stray terminator would set it to 10.

void setup() { Serial.begin(9600); }

void loop() {
  if (Serial.available()) analogWrite(9, Serial.read());
}
