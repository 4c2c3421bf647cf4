import app.homeport.modules.vpn.BlobStore
import app.homeport.modules.vpn.WrappingKeys
import app.homeport.modules.vpn.mapUidToOwnUser
import java.io.File
import java.io.PrintStream
import java.net.Socket
import java.security.Key
import javax.crypto.KeyGenerator
import javax.crypto.spec.SecretKeySpec

/** Stands in for the Keystore, with each key in the file ALIAS.key. */
private class FileKeys(private val directory: File) : WrappingKeys {
  override fun findKey(alias: String): Key? =
    File(directory, "$alias.key").takeIf { it.exists() }?.let { SecretKeySpec(it.readBytes(), "AES") }

  override fun generateKey(alias: String): Key {
    val key = KeyGenerator.getInstance("AES").apply { init(256) }.generateKey()
    File(directory, "$alias.key").writeBytes(key.encoded)
    return key
  }
}

private fun callFunction(fields: List<String>): Any? {
  val store = BlobStore(File(fields[1]), FileKeys(File(fields[1])))
  return when (fields[0]) {
    "readBlob" -> store.readBlob(fields[2])?.decodeToString()
    "writeBlob" -> store.writeBlob(fields[2], fields[3].encodeToByteArray())
    else -> mapUidToOwnUser(fields[1].toInt(), fields[2].toInt())
  }
}

/** Connects to a port, and answers each line: a function name and its arguments, separated by tabs. */
fun main(arguments: Array<String>) {
  val socket = Socket("127.0.0.1", arguments[0].toInt())
  val output = PrintStream(socket.getOutputStream(), true)
  socket.getInputStream().reader().forEachLine { line ->
    output.println(runCatching { callFunction(line.split('\t')) })
  }
}
