import app.homeport.modules.device.sendGetRequest

fun main(arguments: Array<String>) {
  println(runCatching { sendGetRequest(arguments[0], emptyMap(), arguments[1].toInt()) })
}
