// Reads a line of three numbers, such as 255,128,0, and mixes the colour of an RGB LED.

void setup() { Serial.begin(9600); }

void loop() {
  if (!Serial.available()) return;
  int red, green, blue;
  if (sscanf(Serial.readStringUntil('\n').c_str(), "%d,%d,%d", &red, &green, &blue) != 3) return;
  analogWrite(9, red);
  analogWrite(10, green);
  analogWrite(6, blue);
}
