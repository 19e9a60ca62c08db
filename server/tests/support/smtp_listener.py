"""Twisted's SMTP server on loopback. Prints its port, then each message as one line of JSON."""

import json

from twisted.internet import defer, reactor
from twisted.mail import smtp
from zope.interface import implementer

# Twisted's interfaces define the method names.
# ruff: noqa: N802


@implementer(smtp.IMessage)
class PrintedMessage:
    def __init__(self, recipient):
        self.recipient = recipient
        self.lines = []

    def lineReceived(self, line):
        self.lines.append(line.decode())

    def eomReceived(self):
        print(json.dumps({"recipient": self.recipient, "data": "\n".join(self.lines)}), flush=True)
        return defer.succeed(None)

    def connectionLost(self):
        self.lines = []


@implementer(smtp.IMessageDelivery)
class PrintedDelivery:
    def receivedHeader(self, helo, origin, recipients):
        return b"Received: by localhost"

    def validateFrom(self, helo, origin):
        return origin

    def validateTo(self, user):
        return lambda: PrintedMessage(str(user.dest))


class ListenerFactory(smtp.SMTPFactory):
    protocol = smtp.ESMTP

    def buildProtocol(self, address):
        protocol = super().buildProtocol(address)
        protocol.delivery = PrintedDelivery()
        return protocol


if __name__ == "__main__":
    listener = reactor.listenTCP(0, ListenerFactory(), interface="127.0.0.1")
    print(listener.getHost().port, flush=True)
    reactor.run()
