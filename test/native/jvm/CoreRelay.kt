import expo.modules.smb.SmbCore

/** Reads `submit ID JSON` and `cancel ID` lines until end of input, and prints one event a line. */
fun main() {
  val output = System.out.bufferedWriter(Charsets.UTF_8)
  val core = SmbCore { eventJson -> output.append(eventJson).append('\n').flush() }
  System.`in`.bufferedReader(Charsets.UTF_8).forEachLine { line ->
    val fields = line.split(' ', limit = 3)
    if (fields[0] == "submit") {
      core.submitRequest(fields[1].toInt(), fields[2])
    } else {
      core.cancelRequest(fields[1].toInt())
    }
  }
  core.close()
  // A module can outlive its core, so these must have no effect.
  core.cancelRequest(1)
  core.close()
}
