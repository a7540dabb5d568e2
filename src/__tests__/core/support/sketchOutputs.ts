/**
 * Made-up output in the shapes that sketches print. Each `§id§` is a reading that changes, with the
 * id that is proposed for it. `‹a¦b›` is one of those texts, in turn.
 */
export const SKETCH_OUTPUTS = {
  'labels with units in words': 'Air: §Air§ degree C, Damp: §Damp§ %\r\n',
  'columns that each end in a semicolon': '§value§;§value2§;\r\n',
  'labels with no spaces': 'oil:§oil§ water:§water§\r\n',
  'a unit joined to the number': 'Suhu=§Suhu§C\r\nLembab=§Lembab§%RH\r\n',
  'a heading before the first label':
    'Pads at impact -> Front: §Front§ | Side: §Side§ | Rear: §Rear§\n',
  'numbered labels and an arrow': 'Arm1 -> §Arm1§°\nArm2 -> §Arm2§°\n',
  'an emoji before each label': '🔋 Carga: §Carga§ mAh\n📶 Red: ‹✅¦❌›\n🕒 Ciclos: §Ciclos§\n',
  'one label several times': 'Pulse: §Pulse§ bpm ok=§Pulse_ok§ | SpO2: §SpO2§% ok=§SpO2_ok§\n',
  'tabs after labels': 'DEPTH:\t§DEPTH§ m\r\nGAS:\t§GAS§ ppb\r\n',
  'a pair in braces': '{§value§,§value2§}\n',
  'lists under numbered labels': 'Imu1: §Imu1_1§,§Imu1_2§, | Imu2: §Imu2_1§,§Imu2_2§,\r\n',
  'a list a line, then a state':
    'Leg1: §Leg1_1§,§Leg1_2§,\r\nLeg2: §Leg2_1§,§Leg2_2§,\r\nKey: ‹DOWN¦UP›\r\n',
  'a unit in the label of a list': 'Gaps (cm):§Gaps_1§, §Gaps_2§, §Gaps_3§\r\n',
  'a word joined to the number': '§value§\r\nheat§heat§ C\r\nwet§wet§ %\r\n',
  'rules between the lines': '=======\r\nBoard: §Board§ *C \r\n=======\r\nUV: §UV§\r\n',
  'a star in front': '*Boiler : §Boiler§\r\n',
  'labels that share a word': 'Echo left: §Echo_left§\r\nEcho right: §Echo_right§\r\n',
  'numbered labels in one line': 'S1: §S1§\tS2: §S2§\tS3: §S3§\t\r\n',
  'long labels that differ at the end':
    'Leitura da roda direita: §Leitura_direita§ | Leitura da roda esquerda: §Leitura_esquerda§\r\n',
  'tab columns that end in CR': '§value§\t§value2§\r',
  'a letter before tab columns': 'q\t§q_1§\t§q_2§\t§q_3§\t\n',
  'a changing symbol before each number': '‹□¦■› (§value§)\t‹■¦□¦□› (§value2§)\t\r\n',
  'two lists in one line': 'Acc: §Acc_1§, §Acc_2§\tRot: §Rot_1§, §Rot_2§\r\n',
  'two numbers after one label': ' raw = §raw_1§  §raw_2§\r\n',
  'pin names': 'A0 : §A0§\r\nA1 : §A1§\r\nA2 : §A2§\r\n',
  'a sentence': 'Weight is: §Weight§\r\n',
  'dashes for a missing reading': 'Range: §Range§ cm\r\nRange: ---\r\n',
  'numbered sensors, a line each': 'Sonar 1: §Sonar_1§ cm\r\nSonar 2: §Sonar_2§ cm\r\n',
  'the label after the number, and no line ending': '§value§level = ',
  'a name and a word before the number': 'BIN1 GAP §BIN1_GAP§\r\n',
  'a tag before keys': '#Blob:xMid=§Blob_xMid§,size=§size§,ID=§ID§\r\n',
  'a bar after each row': '§value§,§value2§,§value3§|',
  'hashes between numbered labels': 'IN1:§IN1§#IN2:§IN2§\r\n',
  'a log tag': '[Fan] | Heat: §Heat§ | Goal: §Goal§\n',
  'a log sentence': 'Probe read §Probe_read§cm : Pump auto=§Pump_auto§, safe=§safe§\n',
  'a letter after each number': '§s§s§t§t§u§u#',
  'angle brackets and no line ending': '<K,§K_1§,§K_2§,>',

  'axes under two headings':
    'Accel X: §Accel_X§, Y: §Accel_Y§ m/s^2\r\nGyro X: §Gyro_X§, Y: §Gyro_Y§ rad/s\r\n',
  'particle sizes': 'PM1.0: §PM1_0§ ug/m3\r\nPM2.5: §PM2_5§ ug/m3\r\nPM10: §PM10§ ug/m3\r\n',
  'ids that hold digits': 'pm25 §pm25§\npm10 §pm10§\nco2 §co2§\n',
  'letters between numbers': 'X§X§Y§Y§Z§Z§\n',
  'a value under its label': 'Temp:\r\n§Temp§\r\nHum:\r\n§Hum§\r\n',
  'a value under a plain word': 'Heat\r\n§Heat§\r\nDamp\r\n§Damp§\r\n',
  'a value after changing messages': '‹Forward¦Forward¦Stop›\n§value§\n',
  'hours and minutes': 'Time 12:3‹0¦1› Temp §Temp§\n',
  'XML tags': '<t>§t§</t><h>§h§</h>\n',
  'a state as a column': '§value§,‹ON¦OFF›,§value2§,‹Dry¦Very wet¦Fine›\n',
  'a state after a key': 'Pump: ‹ON¦OFF› Soil: §Soil§ % Door: ‹shut¦ajar›\n',
  'a comment after a dash': 'Light = §Light§ - ‹Dark¦Dark¦Very bright›\n',
  'nested JSON':
    '{"acc":{"x":§acc_x§,"y":§acc_y§},"gyr":{"x":§gyr_x§,"y":§gyr_y§},"ok":‹true¦false›}\n',
  'JSON that names its sensor':
    '{"name":"attic","t":§attic_t§}\n{"name":"cellar","t":§cellar_t§}\n',
  'numbers in JSON strings': '{"t":"§t§","h":"§h§"}\n',
  'a heading for each sensor': 'Shed, temp: §Shed_temp§\nBarn, temp: §Barn_temp§\n',
  'a node number': 'id=1,t=§id_1_t§\nid=2,t=§id_2_t§\n',
  'one label in two units': 'Temp: §Temp_C§ C\nTemp: §Temp_F§ F\n',
  'the name after the number': '§inside§,inside\n§outside§,outside\n',
  'a date and a time': '2027/1/8 9:5:‹1¦2¦30› §value§,§value2§\n',
  'a clock before a label and a longer one':
    '10:00:0‹1¦2› depth=§depth§\n10:00:0‹1¦2› maxdepth=§maxdepth§\n',
  'terminal colours': '\x1b[32mLoad: §Load§\x1b[0m\n',
  'start and end bytes': '\x02§value§,§value2§\x03',
  'a unit and no line ending': 'Gap: §Gap§ cm',
  'two labels and no line ending': 'T: §T§ C H: §H§ %',
  'JSON and no line ending': '{"t":§t§,"h":§h§}',
  'NUL bytes and no line ending': 'volts §volts§\0\0\0\0',
  'accents in a label': 'Température: §Temperature§ °C\n',

  'particle sizes after a space': 'PM 1.0: §PM_1_0§\t\tPM 2.5: §PM_2_5§\t\tPM 10: §PM_10§\n',
  'high pin numbers': 'Pin 34: §Pin_34§\nPin 35: §Pin_35§\n',
  'labels that start with a number': '12V rail: §12V_rail§\n5V rail: §5V_rail§\n',
  'a number as each label': '1: §value§\n2: §value2§\n',
  'numbered sensors with no colon': 'Temp 1 §Temp_1§\nTemp 2 §Temp_2§\n',
  'a part number as a label': 'DS18B20: §DS18B20§ C\n',
  'two labels and two numbers, with slashes': 'T1/T2: §T1_T2_1§/§T1_T2_2§\n',
  'a header that holds digits': 'T1,A0,CO2\n§T1§,§A0§,§CO2§\n',
  'a message between the header and the columns': 't,h\nCard found, logging\n§t§,§h§\n',
  'a menu in each pass': 'Send 1 to start, 2 to stop\nT=§T§\n',
  'a short year': '‹31/12/26¦01/01/27›,12:00:05,§value§\n',
  'a date in words': '‹Thu Dec 31¦Fri Jan  1› 12:00:05 2027 T=§T§\n',
  'hours and minutes in front': '12:3‹0¦1› T=§T§\n',
  'a place after each unit': 'Temp: §Temp_inside§ C inside\nTemp: §Temp_outside§ C outside\n',
  'a place in brackets': 'Temp: §Temp_attic§ C (attic)\nTemp: §Temp_cellar§ C (cellar)\n',
  'two scales in words': 'T: §T_C§ degrees Celsius\nT: §T_F§ degrees Fahrenheit\n',
  'a JSON list of sensors': '[{"id":1,"v":§id_1_v§},{"id":2,"v":§id_2_v§}]\n',
};

/** One pass of a sketch's loop, and the readings in it. */
export function printPass(template, pass) {
  const readings = [];
  const text = template
    .replace(/‹(.*?)›/g, (_, list) => list.split('¦')[pass % list.split('¦').length])
    .replace(/§(\w+)§/g, (_, id) => {
      const value = 20 + 100 * readings.length + ((pass * 7) % 40) / 4;
      readings.push([id, value]);
      return value;
    });
  return { text, readings };
}
