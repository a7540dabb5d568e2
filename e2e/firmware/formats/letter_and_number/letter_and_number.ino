// Reads a letter and a number, such as A120, and writes the number to that letter's pin.

void setup() { Serial.begin(9600); }

void loop() {
  int letter = Serial.read();
  if (letter == 'A') analogWrite(9, Serial.parseInt());
  if (letter == 'B') analogWrite(10, Serial.parseInt());
}
